import { useLocalSearchParams } from 'expo-router';
import { SetUpForm } from '../../src/components/leave/SetUpForm.js';

export default function LeaveSetUpRoute() {
  const { start } = useLocalSearchParams();
  return <SetUpForm fromPayslip={start === 'payslip'} />;
}
