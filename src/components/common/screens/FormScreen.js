import { useT } from '../../../hooks/useT.js';
import { Screen } from './Screen.js';

// `form` comes from useForm.
export function FormScreen({ title, form, onDelete, children }) {
  const t = useT();
  return (
    <Screen
      title={title}
      mainAction={{ label: t('common.save'), onPress: form.submit }}
      headerAction={
        onDelete && {
          icon: 'trash-outline',
          label: t('common.delete'),
          colour: 'red',
          onPress: onDelete,
        }
      }
    >
      {children}
    </Screen>
  );
}
