export { changeLines } from '../../../entities/change/lines';
