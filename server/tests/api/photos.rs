use std::io::Cursor;

use futures_util::future::join_all;
use image::{GrayImage, ImageDecoder, ImageFormat, codecs::jpeg::JpegDecoder};
use test_support::files::{build_jpeg, build_phone_jpeg};

use crate::support::*;

struct PhotoFixture {
    app: TestApp,
    user: User,
    walk_path: String,
}

impl PhotoFixture {
    async fn create() -> Self {
        let app = TestApp::spawn().await;
        Self { user: app.sign_up("Sam").await, walk_path: app.create_walk().await, app }
    }

    async fn upload_photo(&self, bytes: Vec<u8>) -> ApiResponse {
        self.user.upload_file(&format!("{}/photos", self.walk_path), "photo", bytes).await
    }

    /// Returns the photo's path.
    async fn add_photo(&self, bytes: Vec<u8>) -> String {
        format!("/v1/photos/{}", get_id(&self.upload_photo(bytes).await.expect_status(200)))
    }

    async fn download_photo(&self, path: &str) -> impl ImageDecoder {
        JpegDecoder::new(Cursor::new(self.user.get(path).await.bytes)).unwrap()
    }
}

#[tokio::test]
async fn phone_photo_is_served_upright_at_1600_px_without_metadata() {
    let fixture = PhotoFixture::create().await;

    let path = fixture.add_photo(build_phone_jpeg(4032, 3024)).await;

    let mut photo = fixture.download_photo(&path).await;
    assert_eq!(photo.dimensions(), (1200, 1600));
    assert_eq!(photo.exif_metadata().unwrap(), None);
}

#[rstest]
#[case("full", (960, 640))]
#[case("thumbnail", (480, 320))]
#[tokio::test]
async fn size_parameter_selects_file(#[case] size: &str, #[case] expected_dimensions: (u32, u32)) {
    let fixture = PhotoFixture::create().await;

    let path = format!("{}?size={size}", fixture.add_photo(build_jpeg(960, 640)).await);

    assert_eq!(fixture.download_photo(&path).await.dimensions(), expected_dimensions);
}

#[tokio::test]
async fn greyscale_photo_is_accepted() {
    let fixture = PhotoFixture::create().await;
    let mut bytes = Cursor::new(Vec::new());
    GrayImage::new(40, 30).write_to(&mut bytes, ImageFormat::Jpeg).unwrap();

    fixture.upload_photo(bytes.into_inner()).await.expect_status(200);
}

#[rstest]
#[case::empty(Vec::new())]
#[case::png(b"\x89PNG\r\n\x1a\n".to_vec())]
#[case::truncated(build_jpeg(400, 400)[..3000].to_vec())]
#[tokio::test]
async fn unreadable_file_returns_422_and_stores_nothing(#[case] bytes: Vec<u8>) {
    let fixture = PhotoFixture::create().await;

    fixture.upload_photo(bytes).await.expect_field_error("photo");

    assert_eq!(fixture.app.count_photo_files(), 0);
}

#[tokio::test]
async fn photo_over_pixel_limit_is_refused_from_its_header() {
    let fixture = PhotoFixture::create().await;
    let mut bytes = build_jpeg(8, 8);
    let frame_index = bytes.windows(2).position(|marker| marker == [0xFF, 0xC0]).unwrap();
    bytes[frame_index + 5..frame_index + 9].copy_from_slice(&[9000_u16.to_be_bytes(); 2].concat());

    let response = fixture.upload_photo(bytes).await;

    assert_eq!(response.expect_field_error("photo"), "That photo is too large");
}

#[tokio::test]
async fn file_over_5_mb_returns_413() {
    let fixture = PhotoFixture::create().await;

    fixture.upload_photo(vec![0; 5 * 1024 * 1024 + 1]).await.expect_status(413);
}

#[tokio::test]
async fn limit_of_10_photos_holds_under_concurrent_uploads() {
    let fixture = PhotoFixture::create().await;

    let responses = join_all((0..14).map(|_| fixture.upload_photo(build_jpeg(8, 8)))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 200).count(), 10);
    assert_eq!(fixture.app.count_photo_files(), 20);
}

#[tokio::test]
async fn walk_lists_photo_without_author_or_time() {
    let fixture = PhotoFixture::create().await;
    let photo = fixture.upload_photo(build_jpeg(8, 8)).await.expect_status(200);

    let walk = fixture.app.sign_up("Jo").await.get(&fixture.walk_path).await.expect_status(200);

    assert_eq!(walk["photos"], json!([{ "id": photo["id"], "is_own": false }]));
}

#[tokio::test]
async fn deleting_photo_removes_its_files() {
    let fixture = PhotoFixture::create().await;
    let path = fixture.add_photo(build_jpeg(8, 8)).await;

    fixture.user.delete(&path).await.expect_status(204);

    fixture.user.get(&path).await.expect_status(404);
    assert_eq!(fixture.app.count_photo_files(), 0);
}
