use std::collections::HashMap;

use test_support::population::{CONTACTS_PER_TRIP, get_index};

use crate::cluster::Cluster;

/// The kinds that one contact received about one trip, in order of arrival.
#[derive(Default)]
pub struct Inbox {
    pub pushes: Vec<String>,
    pub emails: Vec<String>,
}

/// Inboxes by trip index and user index.
pub struct Deliveries(pub HashMap<(usize, usize), Inbox>);

#[derive(Debug, Default)]
pub struct MessageCounts {
    pub contacts: usize,
    pub lost_pushes: usize,
    pub lost_emails: usize,
    pub duplicate_pushes: usize,
    pub duplicate_emails: usize,
}

impl MessageCounts {
    pub fn is_complete(&self) -> bool {
        self.lost_pushes + self.lost_emails == 0
    }
}

impl Deliveries {
    pub fn collect(cluster: &Cluster) -> Self {
        let mut inboxes = HashMap::<_, Inbox>::new();
        for push in cluster.deployment.gateway.list_pushes() {
            let (trip_index, user_index) =
                parse_key(push.get_data_field("trip_id"), push.get_token());
            let is_owner = trip_index == user_index;
            if !is_owner {
                let kind = push.get_data_field("kind").to_owned();
                inboxes.entry((trip_index, user_index)).or_default().pushes.push(kind);
            }
        }
        for email in cluster.deployment.smtp.list_emails() {
            let message = email.parse_message();
            let text = message.body_text(0).unwrap();
            let key = parse_key(text.trim().rsplit('/').next().unwrap(), &email.recipients[0]);
            let kind =
                if message.subject().unwrap().ends_with("is safe") { "safe" } else { "alert" };
            inboxes.entry(key).or_default().emails.push(kind.to_owned());
        }
        Self(inboxes)
    }

    /// Compares the deliveries with one `kind` message for each contact of each trip, on each channel.
    pub fn count_messages(
        &self,
        kind: &str,
        trip_indices: impl IntoIterator<Item = usize>,
    ) -> MessageCounts {
        let mut counts = MessageCounts::default();
        let empty_inbox = Inbox::default();
        for trip_index in trip_indices {
            for user_index in trip_index + 1..=trip_index + CONTACTS_PER_TRIP {
                let inbox = self.0.get(&(trip_index, user_index)).unwrap_or(&empty_inbox);
                let push_count = inbox.pushes.iter().filter(|other| *other == kind).count();
                let email_count = inbox.emails.iter().filter(|other| *other == kind).count();
                counts.contacts += 1;
                counts.lost_pushes += usize::from(push_count == 0);
                counts.lost_emails += usize::from(email_count == 0);
                counts.duplicate_pushes += push_count.saturating_sub(1);
                counts.duplicate_emails += email_count.saturating_sub(1);
            }
        }
        counts
    }
}

/// `recipient` is a push token or an email address, each of which holds the user's index.
fn parse_key(trip_id: &str, recipient: &str) -> (usize, usize) {
    let user_index = recipient.trim_matches(|c: char| !c.is_ascii_digit()).parse().unwrap();
    (get_index(trip_id.parse().unwrap()), user_index)
}
