import { useT } from '../../../hooks/useT.js';
import { Screen } from './Screen.js';

export const deleteAction = (onPress, t) => ({
  icon: 'trash-outline',
  label: t('common.delete'),
  colour: 'red',
  onPress,
});

// `form` comes from useForm.
export function FormScreen({ title, form, onDelete, children }) {
  const t = useT();
  return (
    <Screen
      title={title}
      mainAction={{ label: t('common.save'), onPress: form.submit }}
      headerAction={onDelete && deleteAction(onDelete, t)}
    >
      {children}
    </Screen>
  );
}
