/** The screens that use Reanimated or Gesture Handler. On the web they are one separate bundle. */

export { Announcer } from '../announcer/Announcer';
export { ScoreSheet } from '../scoring/ScoreSheet';
export { Staging } from '../staging/Staging';
