import { useLocalSearchParams, useRouter } from 'expo-router';
import { MEMO_INDEXES } from '../../src/calendar/memos.js';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { MemoScreen } from '../../src/components/memo/MemoScreen.js';

export default function MemoRoute() {
  const router = useRouter();
  const { page = 1, start, end } = useLocalSearchParams();
  const index = Number(page) - 1;
  if (!MEMO_INDEXES.includes(index)) return <NotFound />;
  const turn = (next) => router.setParams({ page: next + 1, start: undefined, end: undefined });
  return (
    <MemoScreen index={index} match={{ start: Number(start), end: Number(end) }} onTurn={turn} />
  );
}
