export { RosterScreen as default } from '../../src/components/roster/RosterScreen.js';
