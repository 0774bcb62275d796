import type {Business, Outlet, Staff} from '@pos/core';
import {createContext, useContext} from 'react';

/** Who is working, and where. */
export interface Till {
  business: Business;
  outlet: Outlet;
  terminalId: string;
  staff: Staff;
}

export const TillContext = createContext<Till | null>(null);

export function useTill(): Till {
  const till = useContext(TillContext);
  if (!till) throw new Error('No till is open');
  return till;
}
