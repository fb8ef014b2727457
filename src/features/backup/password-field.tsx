import hideIcon from '@iconify-icons/material-symbols/visibility-off-outline-rounded';
import showIcon from '@iconify-icons/material-symbols/visibility-outline-rounded';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui/icon-button';
import { TextField } from '../../ui/text-field';

export function PasswordField(props: ComponentProps<typeof TextField>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? hideIcon : showIcon}
          label={t(isVisible ? 'backup.password.hide' : 'backup.password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
