import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "#/ui/components/Card";
import { Row } from "#/ui/components/Row";
import { CardColumn, Screen } from "#/ui/components/Screen";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import { version } from "../../../../package.json";
import { AppIcon } from "../components/AppIcon";
import { Facts } from "../components/Facts";

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const privacy = t("about.privacy", { returnObjects: true });
  return (
    <Screen
      title={t("about.title")}
      exit={{ kind: "back", onPress: navigation.goBack }}
    >
      <CardColumn>
        <View style={styles.identity}>
          <AppIcon />
          <Text variant="headline" style={styles.name}>
            {t("common.appName")}
          </Text>
          <Text color="muted">{t("about.version", { version })}</Text>
        </View>
        <Facts
          title={privacy.title}
          facts={[
            { icon: "cloud-off-outline", ...privacy.offline },
            { icon: "camera-lock-outline", ...privacy.camera },
            { icon: "shield-lock-outline", ...privacy.storage },
          ]}
        />
        <Card>
          <Row
            icon="scale-balance"
            title={t("about.licences.title")}
            detail={t("about.licences.detail")}
            onPress={() => navigation.navigate("Credits")}
          />
        </Card>
      </CardColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", paddingVertical: spacing.lg },
  name: { marginTop: spacing.md },
});
