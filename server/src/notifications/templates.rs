//! Message text. It names the sender and the next step, and never an activity, title, venue or
//! coordinates, because lock screens and inboxes are not private.

use super::MessageKind;

/// Returns the title and the body.
pub fn render_message(kind: MessageKind, sender_name: &str) -> (String, String) {
    match kind {
        MessageKind::Overdue => (
            "You're overdue — check in".to_owned(),
            "If you're safe, open BackBy and check in now.".to_owned(),
        ),
        MessageKind::Alert => (
            format!("{sender_name} is overdue"),
            format!(
                "{sender_name} hasn't checked in from a trip. Try calling them, and open BackBy \
                 for their plan. If you fear for their safety, call 000 and ask for Police."
            ),
        ),
        MessageKind::AlertReminder => (
            format!("{sender_name} is still overdue"),
            format!(
                "Nobody has responded to the alert for {sender_name}. Try calling them, and open \
                 BackBy for their plan. If you fear for their safety, call 000 and ask for Police."
            ),
        ),
        MessageKind::Safe => (
            format!("{sender_name} is safe"),
            format!(
                "{sender_name} has checked in, so the alert is over. If you called the police, \
                 please update them."
            ),
        ),
        MessageKind::ContactRemoved => (
            "A contact has left your trip".to_owned(),
            "They can no longer be alerted. Open BackBy and choose a replacement.".to_owned(),
        ),
        MessageKind::ContactRequest => (
            format!("{sender_name} wants to be safety contacts"),
            "Open BackBy to accept or decline.".to_owned(),
        ),
        MessageKind::TestAlert => (
            format!("Test alert from {sender_name}"),
            format!(
                "This is only a test. {sender_name} is checking that alerts reach you. Open \
                 BackBy to confirm that you got it."
            ),
        ),
    }
}
