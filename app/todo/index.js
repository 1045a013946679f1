import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { Screen } from '../../src/components/common/screens/Screen.js';
import { TodoList } from '../../src/components/todo/TodoList.js';
import { useRouteRecord } from '../../src/hooks/useRouteRecord.js';
import { useT } from '../../src/hooks/useT.js';

export default function TodoRoute() {
  const t = useT();
  const { record, isMissing } = useRouteRecord('todos');
  if (isMissing) return <NotFound />;
  return (
    <Screen title={t('todo.title')} scrolls={false}>
      <TodoList key={record?.id} linkedId={record?.id} />
    </Screen>
  );
}
