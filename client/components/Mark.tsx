import { useId, type ReactElement } from "react";
import { SvgXml } from "react-native-svg";
import { markSvg } from "@/constants/mark";

export function Mark({ size }: { size: number }): ReactElement {
  const id = `mark${useId().replace(/\W/g, "")}`;
  return <SvgXml xml={markSvg({ id, cornerRadius: 24 })} width={size} height={size} aria-hidden />;
}
