/** Which server this build talks to, until the user names another. */

export const HOME_SERVER: string = process.env.EXPO_PUBLIC_GATEHAND_URL ?? '';
export const CAN_CHANGE_SERVER: boolean = true;
