import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "#/ui/components/Card";
import { Row } from "#/ui/components/Row";
import { CardColumn, Screen } from "#/ui/components/Screen";
import { SectionTitle } from "#/ui/components/SectionTitle";

import { DefaultsCard } from "../components/DefaultsCard";
import { Facts } from "../components/Facts";
import { ReadinessCard } from "../components/ReadinessCard";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const advice = t("settings.advice", { returnObjects: true });
  return (
    <Screen title={t("settings.title")}>
      <CardColumn>
        <SectionTitle title={t("settings.willItRing")} />
        <ReadinessCard />
        <SectionTitle title={t("settings.newAlarms")} />
        <DefaultsCard />
        <Facts
          title={advice.title}
          facts={[
            { icon: "close-octagon-outline", ...advice.forceStop },
            { icon: "cellphone-cog", ...advice.lockScreen },
            { icon: "weather-night", ...advice.modes },
          ]}
        />
        <Card>
          <Row
            icon="information-outline"
            title={t("about.title")}
            detail={t("about.contents")}
            onPress={() => navigation.navigate("About")}
          />
        </Card>
      </CardColumn>
    </Screen>
  );
}
