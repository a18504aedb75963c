import { useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Wrap } from "../../components/Wrap";
import { isSent } from "../../helpers/log/cards";
import { t } from "../../helpers/wording/translate";
import { selectMatches } from "../../redux/followUp";
import { MatchCard } from "../shared/MatchCard";
import { OfficeCallButton } from "../shared/OfficeCallButton";

/** Each possible match, pinned until the owner takes it off. */
export function Matches() {
  return useSelector(selectMatches).map((card) => (
    <MatchCard key={card.id} card={card}>
      <Wrap>
        {/* Call would ring the place that it has left. */}
        {isSent(card) ? (
          <Button
            look="filled"
            icon="call"
            label={t("common.openContacts")}
            to="ContactsTab"
          />
        ) : (
          <OfficeCallButton office={card.office} look="filled" />
        )}
      </Wrap>
    </MatchCard>
  ));
}
