export { TrackingForm as default } from '../../src/components/leave/TrackingForm.js';
