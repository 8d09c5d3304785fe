use std::time::Duration;

use axum::body::Bytes;
use reqwest::{
    Method, RequestBuilder,
    header::{AUTHORIZATION, HeaderMap},
    multipart::{Form, Part},
};
use serde_json::Value;
use tokio::net::TcpStream;
use tokio_tungstenite::{
    MaybeTlsStream, WebSocketStream, connect_async_with_config,
    tungstenite::{client::IntoClientRequest, protocol::WebSocketConfig},
};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);

pub type EventSocket = WebSocketStream<MaybeTlsStream<TcpStream>>;

#[derive(Clone)]
pub struct ApiClient {
    http: reqwest::Client,
    base_url: String,
    token: Option<String>,
}

pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Bytes,
}

impl ApiClient {
    pub fn new(base_url: String) -> Self {
        // Loading the system's root certificates is slow, and plain HTTP needs none.
        let builder = reqwest::Client::builder().tls_certs_only([]).no_proxy();
        Self { http: builder.timeout(REQUEST_TIMEOUT).build().unwrap(), base_url, token: None }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self { token: Some(token.to_owned()), ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self.http.request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn post_empty(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::POST, path)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn upload_file(
        &self,
        path: &str,
        field: &str,
        bytes: impl Into<Vec<u8>>,
    ) -> ApiResponse {
        let form = build_file_form(field, bytes.into());
        send_request(self.build_request(Method::POST, path).multipart(form)).await
    }

    pub async fn open_event_socket(&self) -> EventSocket {
        let url = format!("{}/v1/events", self.base_url.replacen("http", "ws", 1));
        let mut request = url.into_client_request().unwrap();
        let authorization = format!("Bearer {}", self.token.as_ref().unwrap());
        request.headers_mut().insert(AUTHORIZATION, authorization.parse().unwrap());
        let config = WebSocketConfig::default().read_buffer_size(1024);
        connect_async_with_config(request, Some(config), true).await.unwrap().0
    }
}

impl ApiResponse {
    pub fn get_text(&self) -> String {
        String::from_utf8_lossy(&self.bytes).into_owned()
    }

    /// Returns the JSON body, or null when the body is not JSON.
    #[track_caller]
    pub fn expect_status(&self, expected_status: u16) -> Value {
        assert_eq!(self.status, expected_status, "body: {}", self.get_text());
        serde_json::from_slice(&self.bytes).unwrap_or_default()
    }

    /// Expects a 422 for `field`, and returns its text for the user.
    #[track_caller]
    pub fn expect_field_error(&self, field: &str) -> String {
        let body = self.expect_status(422);
        let user_text = body["fields"][field].as_str();
        user_text.unwrap_or_else(|| panic!("no error for {field} in {body}")).to_owned()
    }
}

pub fn build_file_form(field: &str, bytes: Vec<u8>) -> Form {
    Form::new().part(field.to_owned(), Part::bytes(bytes).file_name("upload.bin"))
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let mut response = request.send().await.unwrap();
    let (status, headers) = (response.status().as_u16(), std::mem::take(response.headers_mut()));
    ApiResponse { status, headers, bytes: response.bytes().await.unwrap() }
}
