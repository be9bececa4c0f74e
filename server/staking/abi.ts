import { parseAbi } from "viem";

export const controllerAbi = parseAbi([
  "function getPersonalAccount(string _xrplOwner) view returns (address)",
  "function getNonce(address _personalAccount) view returns (uint256)",
  "function isTransactionIdUsed(bytes32 _transactionId) view returns (bool)",
  "function getExecutor(address _personalAccount) view returns (address)",
  "function isPaused() view returns (bool)",
  "function getVaults() view returns (uint256[] _vaultIds, address[] _vaultAddresses, uint8[] _vaultTypes)",
  "event DirectMintingExecuted(address indexed personalAccount, bytes32 indexed transactionId, string sourceAddress, uint256 amount, uint256 executorFee, address executor)",
]);

export const assetManagerAbi = parseAbi([
  // Only the leading fields, up to the last that we read: later ones do not move them.
  "struct Settings { address assetManagerController; address fAsset; address agentVaultFactory; address collateralPoolFactory; address collateralPoolTokenFactory; string poolTokenSuffix; address __whitelist; address agentOwnerRegistry; address fdcVerification; address burnAddress; address priceReader; uint8 assetDecimals; uint8 assetMintingDecimals; bytes32 chainId; uint32 averageBlockTimeMS; uint32 mintingPoolHoldingsRequiredBIPS; uint16 collateralReservationFeeBIPS; uint64 assetUnitUBA; uint64 assetMintingGranularityUBA; uint64 lotSizeAMG; uint16 __minUnderlyingBackingBIPS; bool __requireEOAAddressProof; uint64 mintingCapAMG; uint64 underlyingBlocksForPayment; uint64 underlyingSecondsForPayment; uint16 redemptionFeeBIPS; }",
  "function getSettings() view returns (Settings)",
  "function fAsset() view returns (address)",
  "function directMintingPaymentAddress() view returns (string)",
  "function directMintingDelayState(bytes32 _transactionId) view returns (uint8 _delayState, uint256 _allowedAt, uint256 _startedAt)",
  "function getDirectMintingFeeBIPS() view returns (uint256)",
  "function getDirectMintingMinimumFeeUBA() view returns (uint256)",
  "function getDirectMintingExecutorFeeUBA() view returns (uint256)",
  "function minimumRedeemAmountUBA() view returns (uint256)",
  "function effectiveSystemRedemptionFeeBIPS() view returns (uint256)",
  "function getForbiddenAddressList() view returns (address)",
  "function emergencyPaused() view returns (bool)",
  "function redemptionQueue(uint256 _firstRedemptionTicketId, uint256 _pageSize) view returns ((uint256 redemptionTicketId, address agentVault, uint256 ticketValueUBA)[] _queue, uint256 _nextRedemptionTicketId)",
  "function redemptionRequestInfo(uint256 _redemptionRequestId) view returns ((uint64 redemptionRequestId, uint8 status, address agentVault, address redeemer, string paymentAddress, bytes32 paymentReference, uint128 valueUBA, uint128 feeUBA, uint16 poolFeeShareBIPS, uint64 firstUnderlyingBlock, uint64 lastUnderlyingBlock, uint64 lastUnderlyingTimestamp, uint64 timestamp, bool poolSelfClose, bool transferToCoreVault, address executor, uint256 executorFeeNatWei))",
  "event RedemptionRequested(address indexed agentVault, address indexed redeemer, uint256 indexed requestId, string paymentAddress, uint256 valueUBA, uint256 feeUBA, uint256 firstUnderlyingBlock, uint256 lastUnderlyingBlock, uint256 lastUnderlyingTimestamp, bytes32 paymentReference, address executor, uint256 executorFeeNatWei)",
  "event RedemptionAmountIncomplete(address indexed redeemer, uint256 remainingAmountUBA)",
]);

export const vaultAbi = parseAbi([
  "function paused() view returns (bool)",
  "function maxDeposit(address receiver) view returns (uint256 amount)",
  "function isBlocklisted(address account) view returns (bool)",
  "function balanceOf(address account) view returns (uint256)",
  "function balanceOfAt(address account, uint48 timestamp) view returns (uint256)",
  "function totalAssets() view returns (uint256)",
  "function totalSupply() view returns (uint256)",
  "function totalAssetsAt(uint48 timestamp) view returns (uint256)",
  "function totalSupplyAt(uint48 timestamp) view returns (uint256)",
  "function currentPeriod() view returns (uint256)",
  "function nextPeriodEnd() view returns (uint48)",
  "function periodConfigurationAtNumber(uint256 periodNumber) view returns ((uint48 epoch, uint48 duration, uint256 startingPeriod))",
  "function withdrawalsOf(uint256 period, address account) view returns (uint256)",
  "function isWithdrawClaimed(uint256 period, address account) view returns (bool value)",
  "event Deposit(address indexed sender, address indexed owner, uint256 assets, uint256 shares)",
  "event WithdrawRequest(address indexed sender, address indexed receiver, address indexed owner, uint256 period, uint256 assets, uint256 shares)",
]);

export const fxrpAbi = parseAbi([
  "function allowance(address owner, address spender) view returns (uint256)",
  "function balanceOf(address account) view returns (uint256)",
  "function totalSupply() view returns (uint256)",
  "function balanceOfAt(address _owner, uint256 _blockNumber) view returns (uint256 _balance)",
]);

export const forbiddenListAbi = parseAbi([
  "function isForbidden(bytes32 _sourceId, string _address) view returns (bool)",
  "function isForbiddenEvmAddress(address _address) view returns (bool)",
]);
