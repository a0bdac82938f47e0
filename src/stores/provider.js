import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';
import { servicesOf } from '../services/index.js';

const DeviceContext = createContext(null);
const UserContext = createContext(null);

export const useDevice = () => use(DeviceContext);
export const useServices = () => servicesOf(useDevice());

/** The signed-in user's services. It comes by context, so pages leave in the same render as their user. */
export const useUser = () => use(UserContext);

export function StoreProvider({ device, children }) {
  const services = servicesOf(device);
  const user = useStore(services.account.state, (state) => state.user);
  useEffect(() => services.attend(), [services]);
  return (
    <DeviceContext value={device}>
      <UserContext value={user}>{children}</UserContext>
    </DeviceContext>
  );
}
