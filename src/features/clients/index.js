import Briefcase from 'lucide-react-native/icons/briefcase';

import { restrictToAdmins } from '../../components';
import { ClientFormScreen } from './screens/ClientFormScreen';
import { ClientScreen } from './screens/ClientScreen';
import { ClientsScreen } from './screens/ClientsScreen';
import { ContactFormScreen } from './screens/ContactFormScreen';

export const clientsFeature = {
  order: 45,
  tab: { name: 'Clients', screen: ClientsScreen, labelKey: 'clients:title', icon: Briefcase },
  screens: { Client: ClientScreen },
  fullScreens: { ClientForm: restrictToAdmins(ClientFormScreen), ContactForm: ContactFormScreen },
};
