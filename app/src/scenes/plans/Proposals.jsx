import { PROPOSAL_KINDS, ProposalText } from "@mood-events/core";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import StickyNote from "lucide-react-native/icons/sticky-note";
import ThumbsDown from "lucide-react-native/icons/thumbs-down";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { LinkedEventCard } from "@/components/LinkedEventCard";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useAction } from "@/components/useAction";
import { changePlan } from "@/stores/plans";
import { TextForm } from "./TextForm";
import { meetingText, TimeForm } from "./TimeForm";

const ICONS = { time: Clock, place: MapPin, note: StickyNote, event: CalendarPlus };

function ProposalCard({ plan, proposal }) {
  const { t } = useTranslation();
  const [run, busy] = useAction();
  const kind = proposal.event ? "event" : proposal.kind;
  const subject = kind === "time" ? meetingText(Date.parse(proposal.value)) : proposal.value;
  const voteChip = (value, icon, key, count) => (
    <Chip
      icon={icon}
      label={String(count)}
      spokenLabel={t(key, { subject, count })}
      selected={proposal.my_vote === value}
      onPress={() => busy || run(() => changePlan("vote", { id: plan.id, proposal_id: proposal.id, value }))}
    />
  );
  return (
    <Card testID="proposal" className="gap-2">
      <Badge icon={ICONS[kind]} label={t(`plans.kinds.${kind}`)} />
      {proposal.event ? <LinkedEventCard event={proposal.event} /> : <Text variant="label">{subject}</Text>}
      <View className="flex-row items-center gap-2">
        <Text variant="small" className="flex-1">
          {plan.members.find((member) => member.user_id === proposal.author_id)?.nickname}
        </Text>
        {voteChip(1, ThumbsUp, "plans.voteFor", proposal.votes_for)}
        {voteChip(-1, ThumbsDown, "plans.voteAgainst", proposal.votes_against)}
      </View>
    </Card>
  );
}

function NewProposal({ plan }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(null);
  const close = () => setKind(null);
  const propose = (value) => changePlan("addProposal", { id: plan.id, kind, value }).then(close);

  if (!kind)
    return (
      <View className="flex-row flex-wrap gap-2">
        {PROPOSAL_KINDS.map((each) => (
          <Button
            key={each}
            small
            variant="secondary"
            icon={ICONS[each]}
            label={t(`plans.kinds.${each}`)}
            spokenLabel={t(`plans.proposeKind.${each}`)}
            onPress={() => setKind(each)}
            className="grow"
          />
        ))}
      </View>
    );
  const label = t(`plans.proposeKind.${kind}`);
  return (
    <Card className="gap-2">
      {kind === "time" ? (
        <TimeForm label={label} event={plan.event} onSubmit={propose} />
      ) : (
        <TextForm autoFocus multiline={kind === "note"} schema={ProposalText} label={label} submitLabel={t("plans.propose")} onSubmit={propose} />
      )}
      <Button variant="quiet" label={t("common.cancel")} onPress={close} />
    </Card>
  );
}

export function Proposals({ plan }) {
  const { t } = useTranslation();
  return (
    <Section title={t("plans.proposals")}>
      {plan.proposals.map((proposal) => (
        <ProposalCard key={proposal.id} plan={plan} proposal={proposal} />
      ))}
      <Text variant="small">{t("plans.proposeHint")}</Text>
      <NewProposal plan={plan} />
    </Section>
  );
}
