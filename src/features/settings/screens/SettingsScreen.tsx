import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { fixPermissionAtom, grantsAtom } from "#/atoms/permissions";
import { BackupCard } from "#/features/backup/components/BackupCard";
import { AfterFirstFrame } from "#/ui/components/AfterFirstFrame";
import { Card } from "#/ui/components/Card";
import { Row } from "#/ui/components/Row";
import { CardColumn, Screen } from "#/ui/components/Screen";
import { SectionTitle } from "#/ui/components/SectionTitle";

import { DefaultsCard } from "../components/DefaultsCard";
import { Facts } from "../components/Facts";
import { ReadinessCard } from "../components/ReadinessCard";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.title")}>
      <CardColumn>
        <SectionTitle title={t("settings.willItRing")} />
        <ReadinessCard />
        <SectionTitle title={t("settings.newAlarms")} />
        <DefaultsCard />
        <SectionTitle title={t("settings.yourData")} />
        <BackupCard />
        <AfterFirstFrame>
          <AdviceAndAbout />
        </AfterFirstFrame>
      </CardColumn>
    </Screen>
  );
}

function AdviceAndAbout(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { battery } = useAtomValue(grantsAtom);
  const fix = useSetAtom(fixPermissionAtom);
  const advice = t("settings.advice", { returnObjects: true });
  return (
    <>
      <Facts
        title={advice.title}
        facts={[
          {
            icon: "battery-heart-outline",
            title: advice.battery.title,
            detail: battery ? advice.battery.off : advice.battery.on,
            onPress: () => fix("battery"),
          },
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
    </>
  );
}
