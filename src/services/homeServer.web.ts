/** The browser app talks to the server that served it, unless its build names another. */

export const HOME_SERVER: string = process.env.EXPO_PUBLIC_GATEHAND_URL || location.origin;
export const CAN_CHANGE_SERVER: boolean = false;
