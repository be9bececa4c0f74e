import { useState, type ReactElement, type ReactNode } from "react";
import { CardSlice, Field, List, Placeholder } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { folded } from "@/lib/input/text";
import { assetKey, type Asset } from "@shared/assets";

interface Props<Choice> {
  choices: Choice[];
  renderChoice: (choice: Choice) => ReactElement;
  ifNone: string;
  children?: ReactNode;
}

export function AssetSearch<Choice extends { asset: Asset }>({
  choices,
  renderChoice,
  ifNone,
  children,
}: Props<Choice>): ReactElement {
  const { format } = useUi();
  const [query, setQuery] = useState("");
  const wanted = folded(query);
  const matches = ({ asset }: Choice): boolean => {
    const { label, known } = format.identify(asset);
    return folded([label, known?.name, known?.domain, asset.issuer].join(" ")).includes(wanted);
  };
  const found = wanted ? choices.filter(matches) : choices;

  return (
    <List
      data={found}
      keyExtractor={({ asset }) => assetKey(asset)}
      above={
        <>
          <Field
            kind="code"
            label="Search"
            placeholder="Name, code or issuer"
            value={query}
            onChange={setQuery}
          />
          {children}
        </>
      }
      ListEmptyComponent={<Placeholder title="No match" detail={ifNone} />}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === found.length - 1}>
          {renderChoice(item)}
        </CardSlice>
      )}
    />
  );
}
