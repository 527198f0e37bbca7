/** Expo serves only a `public` directory inside its own project, so the dev project gets a copy. */
import { cpSync } from 'node:fs';
import path from 'node:path';

cpSync(path.join(__dirname, '../public'), path.join(__dirname, 'public'), { recursive: true });
