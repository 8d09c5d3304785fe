use std::{
    collections::{HashMap, HashSet},
    sync::{Mutex, MutexGuard},
};

use tokio::sync::{Notify, broadcast};
use uuid::Uuid;

use super::Resource;

const SUBSCRIBER_BUFFER_SIZE: usize = 16;

/// A resource that changed for a user.
pub type Change = (Uuid, Resource);

/// This replica's sockets, and the changes that it has yet to relay.
#[derive(Default)]
pub struct EventHub {
    state: Mutex<HubState>,
    change_signal: Notify,
}

#[derive(Default)]
struct HubState {
    subscribers: HashMap<Uuid, broadcast::Sender<Resource>>,
    unsent_changes: HashSet<Change>,
}

impl EventHub {
    /// Queues an event for each user's sockets on every replica. Call it after the commit.
    pub fn publish_change(&self, resource: Resource, user_ids: impl IntoIterator<Item = Uuid>) {
        self.lock_state().unsent_changes.extend(user_ids.into_iter().map(|id| (id, resource)));
        self.change_signal.notify_one();
    }

    /// Closes every socket, so that its client reconnects and refetches.
    pub fn disconnect_subscribers(&self) {
        self.lock_state().subscribers.clear();
    }

    pub fn remove_closed_subscribers(&self) {
        self.lock_state().subscribers.retain(|_, sender| sender.receiver_count() > 0);
    }

    pub(super) fn subscribe_user(&self, user_id: Uuid) -> broadcast::Receiver<Resource> {
        self.lock_state()
            .subscribers
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(SUBSCRIBER_BUFFER_SIZE))
            .subscribe()
    }

    pub(super) fn dispatch_changes(&self, changes: &[Change]) {
        let state = self.lock_state();
        for (user_id, resource) in changes {
            if let Some(sender) = state.subscribers.get(user_id) {
                // Sending fails only when the user's last socket has closed.
                sender.send(*resource).ok();
            }
        }
    }

    pub(super) async fn wait_for_unsent_changes(&self) -> Vec<Change> {
        self.change_signal.notified().await;
        std::mem::take(&mut self.lock_state().unsent_changes).into_iter().collect()
    }

    fn lock_state(&self) -> MutexGuard<'_, HubState> {
        self.state.lock().expect("event hub mutex is poisoned")
    }
}
