import { Component, type ReactNode } from "react";
import { Button } from "./Button";
import { Screen } from "./Screen";
import { Headline } from "./States";

/** The error boundary. It reports to no one, and shows no error text, which could hold a secret. */
export class CrashGuard extends Component<
  { onRestart: () => void; children: ReactNode },
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  private readonly restart = (): void => {
    this.props.onRestart();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title="" footer={<Button label="Restart" onPress={this.restart} />}>
        <Headline icon="alert-triangle" tone="caution" title="Something went wrong">
          Your keys are safe. If you were sending a payment, look at Activity before you send it
          again.
        </Headline>
      </Screen>
    );
  }
}
