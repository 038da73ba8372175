import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import QRCode from "react-native-qrcode-svg";
import Svg, { G, Rect, Text, TSpan } from "react-native-svg";

import type { QrCode } from "#/models/QrCode";
import { fonts } from "#/ui/typography";

import { CODE_SIZE, nameSize, PAPER, QUIET_ZONE } from "../services/paper";

interface Props {
  code: QrCode;
  ref: Ref<Svg>;
}

/** What the screen shows is the very drawing that is printed. */
export function CodePicture({ code, ref }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Svg
      ref={ref}
      width="100%"
      height="100%"
      viewBox={`0 0 ${PAPER.width} ${PAPER.height}`}
    >
      <Rect {...PAPER} fill="white" />
      <G transform={`translate(${QUIET_ZONE} ${QUIET_ZONE})`}>
        <QRCode value={code.payload} size={CODE_SIZE} />
      </G>
      <Line
        y={1220}
        size={nameSize(code.name)}
        font={fonts.medium}
        text={code.name}
      />
      <Line
        y={1304}
        size={48}
        font={fonts.regular}
        text={t("codes.printout.caption")}
      />
    </Svg>
  );
}

interface LineProps {
  y: number;
  size: number;
  font: string;
  text: string;
}

/**
 * On Android, SVG text is drawn letter by letter, which breaks joined scripts
 * such as Arabic. Given an inline size it is shaped whole, and centred in that
 * width from `x`. A renderer that ignores the inline size centres it on `dx`.
 */
const WHOLE_LINE = {
  x: 0,
  dx: PAPER.width / 2,
  style: { inlineSize: PAPER.width },
};

function Line({ y, size, font, text }: LineProps): ReactNode {
  return (
    <Text
      y={y}
      fill="black"
      fontFamily={`${font}, sans-serif`}
      fontSize={size}
      textAnchor="middle"
    >
      <TSpan {...WHOLE_LINE}>{text}</TSpan>
    </Text>
  );
}
