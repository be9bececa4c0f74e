import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  AssetTile,
  Button,
  Card,
  Icon,
  Inline,
  Panel,
  Row,
  Skeleton,
  Text,
  Tile,
  Touchable,
} from "@/components";
import { SPACE } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { useAccount } from "@/hooks/useAccount";
import { useActiveWallet } from "@/hooks/useApp";
import { useMask } from "@/hooks/useMask";
import { usePrices } from "@/hooks/useTokens";
import { UNKNOWN } from "@/lib/format";
import { XRP, xrpAmount } from "@shared/assets";
import { PriceChange } from "../tokens/PriceChange";
import { ReserveSheet } from "./ReserveSheet";

export function XrpCard(): ReactElement | null {
  const { format } = useUi();
  const mask = useMask();
  const navigation = useNavigation();
  const { funds, offline } = useAccount(useActiveWallet().address);
  const { quoteOf, worthOf, currency } = usePrices(funds?.activated ? [XRP] : []);
  const [explaining, setExplaining] = useState(false);

  if (!funds) return offline ? null : <Skeleton height={136} />;
  if (!funds.activated) {
    const reserve = format.xrp(funds.baseReserve);
    return (
      <Panel>
        <Inline gap="md">
          <Tile icon="anchor" tone="caution" />
          <Text strong style={styles.title}>
            Not activated: needs base reserve
          </Text>
        </Inline>
        <Text tone="muted">
          Receive at least {reserve} to activate this address. The ledger keeps {reserve} of it in
          reserve.
        </Text>
        <Button label="Show my address" onPress={() => navigation.navigate("Receive")} />
      </Panel>
    );
  }

  const balance = xrpAmount(funds.balance);
  const [quote, worth] = [quoteOf(XRP), worthOf(balance)];
  return (
    <>
      <Card>
        <Row
          leading={<AssetTile asset={XRP} />}
          title="XRP"
          detail={
            quote ? (
              <>
                {format.price(quote.price, currency)} <PriceChange quote={quote} />
              </>
            ) : (
              UNKNOWN
            )
          }
          value={mask(format.brief(balance.value))}
          subvalue={worth ? mask(format.money(worth, currency)) : UNKNOWN}
          onPress={() => navigation.navigate("Token", { asset: XRP })}
        />
        <Inline spread wrap style={styles.figures}>
          <View role="group" aria-label="Spendable" style={styles.spendable}>
            <Text variant="small" tone="muted">
              Spendable
            </Text>
            <Text strong figures>
              {mask(format.xrp(funds.spendable))}
            </Text>
          </View>
          <Touchable onPress={() => setExplaining(true)} style={styles.reserve}>
            <Inline gap="xs">
              <Text variant="small" tone="muted">
                Reserve
              </Text>
              <Icon name="info" tone="muted" size={14} />
            </Inline>
            <Text strong figures>
              {mask(format.xrp(funds.reserve))}
            </Text>
          </Touchable>
        </Inline>
      </Card>
      {explaining && <ReserveSheet funds={funds} onClose={() => setExplaining(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  figures: { paddingVertical: SPACE.md },
  spendable: { maxWidth: "100%" },
  reserve: { alignItems: "flex-end", marginLeft: "auto" },
});
