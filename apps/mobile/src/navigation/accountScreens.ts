import { LoadingView } from '../components/common';

const Pending = () => LoadingView({});
export const accountScreens = {
  Settings: Pending,
  Connect: Pending,
  Connections: Pending,
  ReadOnly: Pending,
  Profile: Pending,
  Security: Pending,
  Invites: Pending,
  Privacy: Pending,
};
