use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use crate::{
    error::ErrorBody, events::Event, photos::store::PhotoSize, search::SortOrder,
    trips::read::TripScope,
};

#[derive(OpenApi)]
#[openapi(
    info(title = "BackBy API"),
    security(("session_token" = [])),
    components(schemas(ErrorBody, Event, PhotoSize, SortOrder, TripScope))
)]
struct BaseDocument;

pub fn build_openapi_document() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi();
    document.info.license = None;
    document.merge(super::build_documented_routes().into_openapi());
    document.components.get_or_insert_default().add_security_scheme(
        "session_token",
        SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
    );

    let error_response = ResponseBuilder::new()
        .description("Error")
        .content("application/json", Content::new(Some(Ref::from_schema_name("ErrorBody"))))
        .build();
    for path in document.paths.paths.values_mut() {
        let operations =
            [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            operation.responses.responses.insert("default".into(), error_response.clone().into());
        }
    }
    document
}
