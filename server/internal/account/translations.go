package account

import "fmt"

type callToAction struct {
	Title  string
	Body   string
	Button string
}

type translation struct {
	language        string
	signIn          callToAction
	newAccount      callToAction
	existingAccount callToAction
	passwordReset   callToAction
	mailNote        string
	page            callToAction
	pageNote        string
}

var translations = map[string]translation{
	"en": {
		language:        "en",
		signIn:          callToAction{"Sign in to Bimmel", "Use this link to sign in and sync your favourites and settings.", "Sign in"},
		newAccount:      callToAction{"Confirm your Bimmel account", "This address has no Bimmel account yet. Use this link to create one and sign in.", "Create account"},
		existingAccount: callToAction{"You already have a Bimmel account", "Your password has not changed. Use this link to sign in; you can then set a new one in the app.", "Sign in"},
		passwordReset:   callToAction{"Set a new Bimmel password", "Use this link to sign in and choose a new password.", "Choose a password"},
		mailNote:        "The link works once, for 15 minutes, and only on the device where you asked for it. If that wasn’t you, you can ignore this e-mail.",
		page:            callToAction{"Continue in the app", "Bimmel will finish signing you in.", "Open Bimmel"},
		pageNote:        "Nothing happens? Open this link on the phone or tablet where you asked for it.",
	},
	"de": {
		language:        "de",
		signIn:          callToAction{"Bei Bimmel anmelden", "Mit diesem Link meldest du dich an und synchronisierst deine Favoriten und Einstellungen.", "Anmelden"},
		newAccount:      callToAction{"Bestätige dein Bimmel-Konto", "Zu dieser Adresse gibt es noch kein Bimmel-Konto. Mit diesem Link legst du eins an und meldest dich an.", "Konto erstellen"},
		existingAccount: callToAction{"Du hast schon ein Bimmel-Konto", "Dein Passwort bleibt unverändert. Melde dich mit diesem Link an; danach kannst du in der App ein neues festlegen.", "Anmelden"},
		passwordReset:   callToAction{"Neues Passwort für Bimmel", "Mit diesem Link meldest du dich an und legst ein neues Passwort fest.", "Passwort festlegen"},
		mailNote:        "Der Link gilt 15 Minuten, funktioniert einmal und nur auf dem Gerät, auf dem du ihn angefordert hast. Falls du das nicht warst, kannst du diese E-Mail ignorieren.",
		page:            callToAction{"Weiter in der App", "Bimmel schließt deine Anmeldung ab.", "Bimmel öffnen"},
		pageNote:        "Es passiert nichts? Öffne den Link auf dem Handy oder Tablet, auf dem du ihn angefordert hast.",
	},
	"es": {
		language:        "es",
		signIn:          callToAction{"Inicia sesión en Bimmel", "Usa este enlace para iniciar sesión y sincronizar tus favoritos y ajustes.", "Iniciar sesión"},
		newAccount:      callToAction{"Confirma tu cuenta de Bimmel", "Esta dirección aún no tiene cuenta de Bimmel. Usa este enlace para crearla e iniciar sesión.", "Crear cuenta"},
		existingAccount: callToAction{"Ya tienes una cuenta de Bimmel", "Tu contraseña no ha cambiado. Inicia sesión con este enlace; después podrás elegir una nueva en la app.", "Iniciar sesión"},
		passwordReset:   callToAction{"Nueva contraseña para Bimmel", "Usa este enlace para iniciar sesión y elegir una contraseña nueva.", "Elegir contraseña"},
		mailNote:        "El enlace sirve una sola vez, durante 15 minutos y solo en el dispositivo donde lo pediste. Si no has sido tú, puedes ignorar este correo.",
		page:            callToAction{"Continúa en la app", "Bimmel completará tu inicio de sesión.", "Abrir Bimmel"},
		pageNote:        "¿No pasa nada? Abre el enlace en el móvil o la tableta donde lo pediste.",
	},
}

func validateLanguage(language string) error {
	if _, ok := translations[language]; !ok {
		return fmt.Errorf("%w: language %.20q must be en, de or es", ErrInvalidLinkRequest, language)
	}
	return nil
}

func (t translation) selectMail(purpose LinkPurpose, accountExists bool) callToAction {
	switch {
	case !accountExists:
		return t.newAccount
	case purpose == PurposeSignUp:
		return t.existingAccount
	case purpose == PurposePasswordReset:
		return t.passwordReset
	default:
		return t.signIn
	}
}
