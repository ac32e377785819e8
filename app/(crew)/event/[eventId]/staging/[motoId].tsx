/** Gate Picks: Staging with one moto open. */

export { default } from './index';
