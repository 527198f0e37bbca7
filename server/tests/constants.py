EMAIL = "designer@example.com"
PASSWORD = "a long enough password"
SECRET_KEY = "0123456789abcdef" * 4
WEB_APP_ORIGIN = "https://app.example.com"
