import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/form-text-field';
import { IconButton } from '@/components/icon-button';

export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color="textMuted"
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
