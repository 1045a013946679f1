import { useLocalSearchParams, useRouter } from 'expo-router';
import { MEMO_INDEXES } from '../../src/calendar/memos.js';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { MemoScreen } from '../../src/components/memo/MemoScreen.js';

export default function MemoRoute() {
  const router = useRouter();
  const { page = 1 } = useLocalSearchParams();
  const index = Number(page) - 1;
  if (!MEMO_INDEXES.includes(index)) return <NotFound />;
  return <MemoScreen index={index} onTurn={(next) => router.setParams({ page: next + 1 })} />;
}
