export const DISCLAIMERS = [
  {
    icon: "key",
    tone: "accent",
    title: "You alone hold the keys",
    detail:
      "They are made and kept on this device. There is no account, no cloud custody and no tracking.",
  },
  {
    icon: "alert-triangle",
    tone: "danger",
    title: "A lost phrase means lost funds",
    detail: "Support cannot recover your funds, and neither can anyone else.",
  },
  {
    icon: "check-circle",
    tone: "good",
    title: "Transactions are final",
    detail: "They are signed on this device and cannot be undone once validated.",
  },
  {
    icon: "trending-down",
    tone: "caution",
    title: "Crypto is volatile",
    detail: "Its value can fall. Issued tokens are obligations of their issuers, not native XRP.",
  },
  {
    icon: "layers",
    tone: "caution",
    title: "Staking is optional and has risks",
    detail:
      "It uses bridged XRP on a partner network and is not native ledger staking. Yield is variable and not guaranteed, and unstaking is not instant.",
  },
  {
    icon: "info",
    tone: "muted",
    title: "Tidemoor is independent software",
    detail:
      "It is not affiliated with Ripple or the XRP Ledger Foundation. It does not custody funds, and offers no on-ramp, off-ramp, lending or investment service.",
  },
] as const;
