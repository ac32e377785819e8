/** The codes with which the crew and the promoter join. */

import type { DesktopApi } from '../desktopApi';
import type { EventSettings } from '../folder/eventFile';

export type Codes = Awaited<ReturnType<typeof issueCodes>>;

/** A promoter may have replaced the join code. A publish with no rows fetches it and changes nothing. */
export async function issueCodes(api: DesktopApi, { name, date, track }: EventSettings) {
  return { ...(await api.publish({ name, date, track })), ...(await api.issuePromoterCode()) };
}
