use anyhow::{Context, bail};
use axum::body::Bytes;
use object_store::{
    ObjectStore, ObjectStoreExt, aws::AmazonS3Builder, local::LocalFileSystem, path::Path,
    prefix::PrefixStore,
};
use serde::Deserialize;
use url::Url;
use utoipa::ToSchema;

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PhotoSize {
    Full,
    Thumbnail,
}

pub struct PhotoStore(Box<dyn ObjectStore>);

impl PhotoStore {
    pub fn from_url(url: &Url) -> anyhow::Result<Self> {
        open_store(url).map(Self).with_context(|| format!("cannot open PHOTO_STORAGE_URL {url}"))
    }

    pub async fn write_file(
        &self,
        storage_path: &str,
        size: PhotoSize,
        bytes: Vec<u8>,
    ) -> anyhow::Result<()> {
        self.0.put(&build_path(storage_path, size), bytes.into()).await?;
        Ok(())
    }

    pub async fn read_file(&self, storage_path: &str, size: PhotoSize) -> anyhow::Result<Bytes> {
        Ok(self.0.get(&build_path(storage_path, size)).await?.bytes().await?)
    }

    /// Deletes both sizes. A missing file is not an error.
    pub async fn delete_files(&self, storage_path: &str) -> anyhow::Result<()> {
        for size in [PhotoSize::Full, PhotoSize::Thumbnail] {
            match self.0.delete(&build_path(storage_path, size)).await {
                Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
                Err(error) => return Err(error.into()),
            }
        }
        Ok(())
    }
}

fn open_store(url: &Url) -> anyhow::Result<Box<dyn ObjectStore>> {
    match url.scheme() {
        "file" => {
            let directory = url.to_file_path().ok().context("the path must be absolute")?;
            std::fs::create_dir_all(&directory)?;
            Ok(Box::new(LocalFileSystem::new_with_prefix(directory)?.with_fsync(true)))
        }
        "s3" => {
            let bucket = AmazonS3Builder::from_env().with_url(url.as_str()).build()?;
            Ok(Box::new(PrefixStore::new(bucket, Path::from_url_path(url.path())?)))
        }
        scheme => bail!("the scheme must be file or s3, got {scheme}"),
    }
}

fn build_path(storage_path: &str, size: PhotoSize) -> Path {
    match size {
        PhotoSize::Full => format!("{storage_path}.jpg").into(),
        PhotoSize::Thumbnail => format!("{storage_path}.thumbnail.jpg").into(),
    }
}
