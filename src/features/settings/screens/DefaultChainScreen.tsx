import equal from "fast-deep-equal";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  changeSettingsAtom,
  savedCodesAtom,
  savedSettingsAtom,
  savedThingsAtom,
} from "#/atoms/saved";
import { toastAtom } from "#/atoms/toast";
import { ChainBuilder } from "#/features/quests/builder/ChainBuilder";
import { chainError } from "#/features/quests/questKinds";
import { useLeaveGuard } from "#/hooks/useLeaveGuard";
import { FormScreen } from "#/ui/components/FormScreen";
import { CardColumn } from "#/ui/components/Screen";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

export function DefaultChainScreen(): ReactNode {
  const { t } = useTranslation();
  const saved = useAtomValue(savedSettingsAtom).defaultQuests;
  const codes = useAtomValue(savedCodesAtom);
  const things = useAtomValue(savedThingsAtom);
  const changeSettings = useAtomValue(changeSettingsAtom);
  const showToast = useSetAtom(toastAtom);
  const [chain, setChain] = useState(saved);
  const guard = useLeaveGuard(!equal(chain, saved));

  async function save(): Promise<boolean> {
    const error = chainError(chain, codes, things);
    if (error) showToast({ text: error, isError: true });
    else await changeSettings((old) => ({ ...old, defaultQuests: chain }));
    return !error;
  }

  return (
    <FormScreen
      title={t("settings.defaultChainTitle")}
      guard={guard}
      onSave={save}
    >
      <CardColumn>
        <ChainBuilder chain={chain} onChange={setChain} />
        <Text variant="caption" color="muted" style={styles.detail}>
          {t("settings.defaultChainDetail")}
        </Text>
      </CardColumn>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: spacing.xs },
});
