/** How the app reaches a server. */

import { createContext } from 'react';
import { httpClient } from '../services/httpClient';
import type { Connect } from '../services/raceClient';

export const ClientContext = createContext<Connect>(httpClient);
