import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { useReducedMotion } from "@/components/useReducedMotion";
import { Page } from "./Page";
import { tabScreens } from "./screens";
import { TabBar } from "./TabBar";

const Tab = createMaterialTopTabNavigator();

export function Tabs() {
  return (
    <Tab.Navigator
      tabBarPosition="bottom"
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <Page>{children}</Page>}
      screenOptions={{ lazy: true, animationEnabled: !useReducedMotion() }}
    >
      {tabScreens.map(({ name, component, options }) => (
        <Tab.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Tab.Navigator>
  );
}
