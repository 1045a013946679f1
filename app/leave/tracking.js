import { useLocalSearchParams } from 'expo-router';
import { TrackingForm } from '../../src/components/leave/TrackingForm.js';

export default function TrackingRoute() {
  const { start } = useLocalSearchParams();
  return <TrackingForm fromPayslip={start === 'payslip'} />;
}
