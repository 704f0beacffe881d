export { wrongResponse } from '../../../scripts/bench/adaptationEvents';
