import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import {
  type ComponentProps,
  type ComponentType,
  type ReactNode,
  useEffect,
  useState,
} from 'react';

import { ServicesContext } from './context/ServicesContext';
import { type PlatformServices, type Services, startServices } from './context/startServices';
import { loadFonts } from './theme/fonts';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

/** Returns the root component. Tests pass `routes`, because only Metro has `require.context`. */
export function createApp(
  platformServices: PlatformServices,
  routes: Routes = require.context('../app'),
): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const startup = Promise.all([startServices(platformServices), loadFonts()]);

  return function App(): ReactNode {
    const [services, setServices] = useState<Services>();

    useEffect(() => {
      void startup.then(([startedServices]) => setServices(startedServices));
    }, []);

    useEffect(() => {
      if (services) {
        SplashScreen.hide();
      }
    }, [services]);

    return (
      services && (
        <ServicesContext value={services}>
          <ExpoRoot context={routes} />
        </ServicesContext>
      )
    );
  };
}
