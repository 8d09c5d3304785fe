use backby_server::notifications::mailer::{Email, Mailer, SmtpMailer};
use test_support::smtp_server::{SmtpServer, UNKNOWN_RECIPIENT};

use crate::support::*;

#[tokio::test]
async fn ios_alert_uses_gateway_format() {
    let TripFixture { app, contact, id, .. } = &TripFixture::create("alerted").await;

    let push = app.list_pushes(contact).remove(0);

    let expected_fields = json!({
        "platform": 1,
        "title": "Sam is overdue",
        "topic": "au.backby.app",
        "priority": "high",
        "push_type": "alert",
        "interruption_level": "time-sensitive",
        "sound": "alert.wav",
        "expiration": (app.clock.now() + TimeDelta::hours(24)).timestamp(),
        "data": { "body": { "kind": "alert", "trip_id": id } },
    });
    assert_eq!(merge_json(push.notification.clone(), expected_fields), push.notification);
    assert_eq!(push.authorization.unwrap(), "Bearer secret");
}

#[tokio::test]
async fn android_alert_names_alarm_channel_and_no_topic() {
    let TripFixture { app, contact, .. } = &TripFixture::create_with_queued_alert().await;
    contact.register_push_token(&contact.id.to_string(), "android").await;

    app.run_pipeline().await;

    let notification = app.list_pushes(contact).remove(0).notification;
    assert_eq!(notification["platform"], 2);
    assert_eq!(notification["android"]["notification"]["channel_id"], "alerts");
    assert_eq!(notification.get("topic"), None);
}

#[tokio::test]
async fn smtp_mailer_delivers_markup_as_plain_text() {
    let (server, mailer) = start_smtp().await;

    mailer.send(&build_email("alex@example.com", "<b>Zoë</b> is overdue")).await.unwrap();

    let received = server.list_emails().remove(0);
    let message = received.parse_message();
    assert_eq!(message.subject(), Some("<b>Zoë</b> is overdue"));
    assert_eq!(message.body_text(0).unwrap().trim(), "<b>Zoë</b> is overdue");
    assert!(message.header_raw("Content-Type").unwrap().contains("text/plain"));
}

#[tokio::test]
async fn line_break_in_subject_adds_no_header() {
    let (server, mailer) = start_smtp().await;

    mailer.send(&build_email("alex@example.com", "Sam\r\nBcc: jo@example.com")).await.unwrap();

    let received = server.list_emails().remove(0);
    assert_eq!(received.recipients, ["alex@example.com"]);
    assert_eq!(received.parse_message().bcc(), None);
}

#[tokio::test]
async fn smtp_error_omits_recipient_address() {
    let (_server, mailer) = start_smtp().await;

    let error = mailer.send(&build_email(UNKNOWN_RECIPIENT, "Hello")).await.unwrap_err();

    assert_eq!(error.to_string(), "SMTP reply 550");
}

async fn start_smtp() -> (SmtpServer, SmtpMailer) {
    let server = SmtpServer::start().await;
    let url = format!("smtp://{}", server.address);
    (server, SmtpMailer::new(&url, "alerts@backby.example".parse().unwrap()).unwrap())
}

fn build_email(to: &str, text: &str) -> Email {
    Email { to: to.to_owned(), subject: text.to_owned(), text: text.to_owned() }
}
