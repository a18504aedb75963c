import { Component } from "react";
import { t } from "../helpers/wording/translate";
import { FaultPage } from "./FaultPage";

/** `children` is called with whether a rendering error has happened before. */
export class ErrorBoundary extends Component {
  state = { isFailing: false, hasFailed: false };

  static getDerivedStateFromError() {
    return { isFailing: true, hasFailed: true };
  }

  render() {
    if (!this.state.isFailing) return this.props.children(this.state.hasFailed);
    return (
      <FaultPage
        cause="render"
        action={t("faults.backToNow")}
        onPress={() => this.setState({ isFailing: false })}
      />
    );
  }
}
