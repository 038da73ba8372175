import { useNavigation } from "@react-navigation/native";
import { lazy, type ReactNode, Suspense } from "react";

import { t } from "../../../core/i18n";
import { Screen } from "../../../ui/components/Screen";

const LicenceList = lazy(async () => ({
  default: (await import("../components/LicenceList")).LicenceList,
}));

export function CreditsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      title={t("about.licences.title")}
      exit={{ kind: "back", onPress: navigation.goBack }}
    >
      <Suspense>
        <LicenceList />
      </Suspense>
    </Screen>
  );
}
