import { AppRegistry } from 'react-native';
import { App } from '../../App';
import appManifest from '../../app.json';

export const registerApp = services => {
  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(appManifest.name, () => Root);
};
