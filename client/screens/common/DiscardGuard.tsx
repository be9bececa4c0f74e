import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { Button, Sheet } from "@/components";

interface Props {
  edited: boolean;
  /** Asked at the moment of leaving, which can come before the screen has drawn again. */
  isSaved?: () => boolean;
}

/** Asks before leaving a screen would lose what was typed. */
export function DiscardGuard({ edited, isSaved }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(edited, ({ data: { action } }) => {
    if (isSaved?.()) return navigation.dispatch(action);
    Keyboard.dismiss();
    setLeaving(action);
  });

  if (!leaving) return null;
  return (
    <Sheet title="Discard what you typed?" onClose={() => setLeaving(undefined)}>
      <Button label="Keep editing" onPress={() => setLeaving(undefined)} />
      <Button kind="danger" label="Discard" onPress={() => navigation.dispatch(leaving)} />
    </Sheet>
  );
}
