import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ServicesContext, type Services } from '@/lib/services';

const routes = require.context('./app', true, /\.tsx$/);

/** Launches the app on the given services. Each entry point calls this once. */
export function start(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(function Kurrasa() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
