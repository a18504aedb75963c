import { createSlice } from "@reduxjs/toolkit";
import { putEntitlement } from "../database/write";
import { currentInstant } from "../device/clock";
import { isLegacyBuyer, LOCKED, withGrant } from "../helpers/entitlement";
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

export const selectEntitlement = (state) => state.entitlement;
export const selectIsUnlocked = (state) => state.entitlement.unlocked;

// Only grants are ever written, so a stale "not owned" cannot lock anything.
const grant =
  (source) =>
  async (dispatch, getState, { database }) => {
    let entitlement;
    await database.write((db) => {
      const cached = selectEntitlement(getState());
      entitlement = withGrant(cached, source, currentInstant());
      return putEntitlement(db, entitlement);
    });
    dispatch(actions.granted(entitlement));
  };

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
    return outcome;
  };

export const checkPurchases =
  (options) =>
  async (dispatch, _, { billing }) => {
    const purchases = await orUnavailable(billing.restore(options));
    if (purchases === UNAVAILABLE) return UNAVAILABLE;
    if (purchases.length === 0) return "none";
    await dispatch(grant("purchase"));
    return "purchased";
  };

const checkLegacy =
  () =>
  async (dispatch, getState, { billing, freeSince }) => {
    // Asking can bring up a sign-in prompt, so ask only when it could matter.
    if (selectEntitlement(getState()).source === "legacy") return "none";
    if (!freeSince) return "none";
    const original = await orUnavailable(billing.getOriginalPurchase());
    if (original === UNAVAILABLE) return UNAVAILABLE;
    if (!isLegacyBuyer(original, freeSince)) return "none";
    await dispatch(grant("legacy"));
    return "purchased";
  };

/** The full check, made at launch and on Restore. */
export const checkStore = (options) => async (dispatch, getState) => {
  const outcomes = [
    await dispatch(checkPurchases(options)),
    await dispatch(checkLegacy()),
  ];
  if (outcomes.includes("purchased")) return "purchased";
  if (outcomes.includes(UNAVAILABLE)) return UNAVAILABLE;
  return selectIsUnlocked(getState()) ? "purchased" : "none";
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
