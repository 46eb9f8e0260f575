from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/anonymous", views.GuestSignInView.as_view()),
    path("auth/email/request", views.EmailCodeView.as_view()),
    path("auth/email/verify", views.EmailSignInView.as_view()),
    path("auth/provider", views.ProviderSignInView.as_view()),
    path("auth/providers", views.ProviderListView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("me", views.ProfileView.as_view()),
]
