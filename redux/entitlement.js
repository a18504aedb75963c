import { createSlice } from "@reduxjs/toolkit";
import { putEntitlement } from "../database/write";
import { currentInstant } from "../device/clock";
import { isLegacyBuyer, LOCKED, withGrant } from "../helpers/app/entitlement";
import { commit } from "./commit";
import { storageOpened } from "./events";

const { reducer, actions } = createSlice({
  name: "entitlement",
  initialState: LOCKED,
  reducers: { granted: (_, { payload }) => payload },
  extraReducers: (builder) =>
    builder.addCase(
      storageOpened,
      (_, { payload }) => payload.entitlement ?? LOCKED,
    ),
});

export const entitlementReducer = reducer;

// Not stored: a store sends nothing when it declines, so it could never clear.
const approval = createSlice({
  name: "approval",
  initialState: false,
  reducers: { awaited: () => true },
});

export const approvalReducer = approval.reducer;

export const selectWasPending = (state) => state.approval;
export const selectEntitlement = (state) => state.entitlement;
export const selectIsUnlocked = (state) => state.entitlement.unlocked;

// Only grants are ever written, so a stale "not owned" cannot lock anything.
const grant = (source) =>
  commit(async (db, state) => {
    const cached = selectEntitlement(state);
    const entitlement = withGrant(cached, source, currentInstant());
    await putEntitlement(db, entitlement);
    return [actions.granted(entitlement)];
  });

const UNAVAILABLE = "unavailable";
const orUnavailable = (call) => call.catch(() => UNAVAILABLE);

/** Resolves to the store's price, or null if it cannot be reached. */
export const fetchPrice =
  () =>
  (_, __, { billing }) =>
    billing.getProduct().then(
      (product) => product.priceString,
      () => null,
    );

// These resolve to purchased, cancelled, pending, none or unavailable, and
// reject only when the unlock cannot be stored.

export const buyUnlock =
  () =>
  async (dispatch, _, { billing }) => {
    const outcome = await orUnavailable(billing.buy());
    if (outcome === "purchased") await dispatch(grant("purchase"));
    if (outcome === "pending") dispatch(approval.actions.awaited());
    return outcome;
  };

export const checkPurchases =
  (options) =>
  async (dispatch, _, { billing }) => {
    const purchases = await orUnavailable(billing.restore(options));
    if (purchases === UNAVAILABLE) return UNAVAILABLE;
    if (purchases.length === 0) return "none";
    if (purchases.every(({ isPending }) => isPending)) {
      dispatch(approval.actions.awaited());
      return "pending";
    }
    await dispatch(grant("purchase"));
    return "purchased";
  };

const checkLegacy =
  ({ isFromTap = false } = {}) =>
  async (dispatch, getState, { billing, freeSince }) => {
    // Asking can bring up a sign-in prompt, so ask only when it could matter.
    const { unlocked, source } = selectEntitlement(getState());
    const isKnown = isFromTap ? source === "legacy" : unlocked;
    if (isKnown || !freeSince) return "none";
    const original = await orUnavailable(
      billing.getOriginalPurchase({ isFromTap: isFromTap && !unlocked }),
    );
    if (original === UNAVAILABLE) return UNAVAILABLE;
    if (!isLegacyBuyer(original, freeSince)) return "none";
    await dispatch(grant("legacy"));
    return "purchased";
  };

/** The full check, made at launch and on Restore. */
export const checkEntitlement = (options) => async (dispatch, getState) => {
  const outcomes = [
    await dispatch(checkPurchases(options)),
    await dispatch(checkLegacy(options)),
  ];
  if (outcomes.includes("purchased")) return "purchased";
  if (outcomes.includes(UNAVAILABLE)) return UNAVAILABLE;
  if (selectIsUnlocked(getState())) return "purchased";
  return selectWasPending(getState()) ? "pending" : "none";
};

/** Unlocks when a purchase completes later. Returns how to stop. */
export const watchPurchases =
  (onFailure) =>
  (dispatch, _, { billing }) =>
    billing.onPurchase(() => dispatch(grant("purchase")).catch(onFailure));

/** The stand-in's settings; undefined with a real store. */
export const getTestStore =
  () =>
  (_, __, { billing }) =>
    billing.testStore;
