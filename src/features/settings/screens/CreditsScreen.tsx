import { useNavigation } from "@react-navigation/native";
import { lazy, type ReactNode, Suspense } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "#/ui/components/Screen";

const LicenceList = lazy(async () => ({
  default: (await import("../components/LicenceList")).LicenceList,
}));

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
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
