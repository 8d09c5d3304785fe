use std::{io, net::SocketAddr};

use tokio::{
    net::{TcpListener, TcpStream},
    sync::watch,
};
use tokio_util::task::AbortOnDropHandle;

/// Forwards connections to `target_address`, and can cut them to simulate an outage.
pub struct TcpProxy {
    pub address: SocketAddr,
    is_down: watch::Sender<bool>,
    _server: AbortOnDropHandle<()>,
}

impl TcpProxy {
    pub async fn start(target_address: String) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let (is_down, receiver) = watch::channel(false);
        let server = tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(client, target_address.clone(), receiver.clone()));
            }
        });
        Self { address, is_down, _server: AbortOnDropHandle::new(server) }
    }

    /// While down, the proxy closes open connections and each new one.
    pub fn set_down(&self, is_down: bool) {
        self.is_down.send_replace(is_down);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    target_address: String,
    mut is_down: watch::Receiver<bool>,
) -> io::Result<()> {
    let forward = async {
        let mut target = TcpStream::connect(target_address).await?;
        client.set_nodelay(true)?;
        target.set_nodelay(true)?;
        tokio::io::copy_bidirectional(&mut client, &mut target).await
    };
    tokio::select! {
        biased;
        _ = is_down.wait_for(|is_down| *is_down) => Ok(()),
        result = forward => result.map(drop),
    }
}
