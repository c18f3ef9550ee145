import "@/config/polyfills";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { Fragment, type ComponentType, type PropsWithChildren } from "react";
import { DeviceServicesContext } from "@/context/services-context";
import type { DeviceServices } from "@/services/device/device-services";

const routeContext = require.context("../../app");

/** Starts the app on the given device services, optionally inside a Wrapper. */
export function registerApp(
  device: DeviceServices,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  registerRootComponent(() => (
    <DeviceServicesContext value={device}>
      <Wrapper>
        <ExpoRoot context={routeContext} />
      </Wrapper>
    </DeviceServicesContext>
  ));
}
